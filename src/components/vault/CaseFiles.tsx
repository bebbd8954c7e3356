import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';
import type { CaseRef } from '../../services/features/cases/caseStore';
import {
  listCaseItems,
  matchesVaultItem,
} from '../../services/features/vault/vaultItems';
import { spacing } from '../../theme';
import { AppText, EmptyState, IconButton } from '../../ui';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import type { VaultSelection } from './useVaultSelection';
import { VaultItemList } from './VaultItemList';

interface CaseFilesProps {
  caseRef: CaseRef;
  terms: readonly string[];
  selection?: VaultSelection;
  onClose: () => void;
}

export function CaseFiles({
  caseRef,
  terms,
  selection,
  onClose,
}: CaseFilesProps) {
  const { caseName, items } = useLiveQuery(
    session => ({
      caseName: getCaseName(session, caseRef),
      items: listCaseItems(session, caseRef).filter(item =>
        matchesVaultItem(session, item, terms),
      ),
    }),
    [caseRef, terms],
  );
  const emptyTexts = t(
    terms.length > 0 ? 'vault.noMatch' : 'vault.noCaseFiles',
    { returnObjects: true },
  );
  return (
    <>
      <View style={styles.heading}>
        <AppText
          role="heading"
          aria-level={2}
          weight="700"
          style={styles.title}
        >
          {formatCaseLabel(caseName)}
        </AppText>
        {!selection && (
          <IconButton icon={X} label={t('vault.allCases')} onPress={onClose} />
        )}
      </View>
      <VaultItemList
        items={items}
        selection={selection}
        footer={
          items.length === 0 ? (
            <EmptyState icon={Images} {...emptyTexts} />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.listMargin,
    paddingEnd: spacing.md,
  },
  title: { flex: 1 },
});
