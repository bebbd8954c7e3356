import Hospital from 'lucide-react-native/icons/hospital';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { Chip, ChipRow } from '../../ui';
import { AVAILABILITY_ICONS } from '../availability/availabilityIcons';
import type { DirectoryFilters } from './directoryFilters';

interface DirectoryFilterChipsProps {
  filters: DirectoryFilters;
  onChange: (changes: DirectoryFilters) => void;
}

export function DirectoryFilterChips({
  filters: { isOnCall, organisation },
  onChange,
}: DirectoryFilterChipsProps) {
  const ownOrganisation = useLiveQuery(
    ({ profiles }) => profiles.getAccount()?.profile?.organisation,
    [],
  );
  return (
    <ChipRow label={t('directory.filters')} role="group">
      <Chip
        role="checkbox"
        icon={AVAILABILITY_ICONS.on_call.icon}
        label={t('availability.statuses.on_call')}
        isSelected={!!isOnCall}
        onPress={() => onChange({ isOnCall: !isOnCall })}
      />
      {(ownOrganisation ?? organisation) && (
        <Chip
          role="checkbox"
          icon={Hospital}
          label={t('directory.ownOrganisation')}
          isSelected={!!organisation}
          onPress={() =>
            onChange({
              organisation: (!organisation && ownOrganisation) || undefined,
            })
          }
        />
      )}
    </ChipRow>
  );
}
