import { t } from '../../i18n';
import { AppText } from '../../ui';

interface CaseTagsProps {
  tags: readonly string[] | undefined;
  numberOfLines?: number;
}

export function CaseTags({ tags = [], numberOfLines }: CaseTagsProps) {
  return (
    tags.length > 0 && (
      <AppText
        variant="subtitle"
        tone="secondary"
        numberOfLines={numberOfLines}
      >
        {tags.map(tag => t('cases.library.tag', { tag })).join('  ')}
      </AppText>
    )
  );
}
