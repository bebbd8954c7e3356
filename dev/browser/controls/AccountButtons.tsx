import {
  DEMO_CLINICIAN_IDS,
  DEMO_CLINICIANS,
  type DemoClinicianId,
} from '../../demo/clinicians';

interface AccountButtonsProps {
  readonly selectedId: DemoClinicianId | undefined;
  readonly isDisabled: boolean;
  readonly onSelect: (clinicianId: DemoClinicianId | null) => void;
}

export function AccountButtons({
  selectedId,
  isDisabled,
  onSelect,
}: AccountButtonsProps) {
  return (
    <fieldset disabled={isDisabled}>
      <legend>Sign in as</legend>
      <div className="button-row">
        <button
          className="button"
          aria-pressed={!selectedId}
          onClick={() => onSelect(null)}
        >
          Own number
        </button>
        {DEMO_CLINICIAN_IDS.map(clinicianId => {
          const { fullName, specialisation } = DEMO_CLINICIANS[clinicianId];
          return (
            <button
              key={clinicianId}
              className="button"
              title={specialisation}
              aria-label={`Sign in as ${fullName}`}
              aria-pressed={clinicianId === selectedId}
              onClick={() => onSelect(clinicianId)}
            >
              {fullName}
            </button>
          );
        })}
      </div>
    </fieldset>
  );
}
