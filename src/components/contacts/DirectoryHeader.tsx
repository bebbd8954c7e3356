import { type Profession, PROFESSIONS } from '@wardline/protocol';
import { t } from '../../i18n';
import { Chip, ChipRow, SectionLabel } from '../../ui';

interface DirectoryHeaderProps {
  /** Undefined selects every profession. */
  profession: Profession | undefined;
  onProfessionChange: (profession: Profession | undefined) => void;
}

export function DirectoryHeader({
  profession,
  onProfessionChange,
}: DirectoryHeaderProps) {
  return (
    <>
      <SectionLabel inset="list">{t('directory.title')}</SectionLabel>
      <ChipRow label={t('directory.professionFilter')}>
        {[undefined, ...PROFESSIONS].map(option => (
          <Chip
            key={option ?? 'all'}
            label={
              option
                ? t(`names.professions.${option}`)
                : t('directory.allProfessions')
            }
            isSelected={option === profession}
            onPress={() => onProfessionChange(option)}
          />
        ))}
      </ChipRow>
    </>
  );
}
