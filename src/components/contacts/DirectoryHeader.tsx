import { type Profession, PROFESSIONS } from '@wardline/protocol';
import { directoryText } from '../../i18n/contacts';
import { professionLabels } from '../../i18n/names';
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
      <SectionLabel inset="list">{directoryText.title}</SectionLabel>
      <ChipRow label={directoryText.professionFilter}>
        {[undefined, ...PROFESSIONS].map(option => (
          <Chip
            key={option ?? 'all'}
            label={
              option ? professionLabels[option] : directoryText.allProfessions
            }
            isSelected={option === profession}
            onPress={() => onProfessionChange(option)}
          />
        ))}
      </ChipRow>
    </>
  );
}
