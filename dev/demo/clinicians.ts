import type { ProfileInput } from '@wardline/protocol';
import type { HeadlessDevice } from '../headless/headlessDevice';

/** Every person and organisation here is fictional. */
export const DEMO_CLINICIANS = {
  amara: {
    fullName: 'Amara Okafor',
    profession: 'doctor',
    specialisation: 'Acute medicine',
    organisation: 'Harbourside General',
  },
  tomas: {
    fullName: 'Tomás Lindqvist',
    profession: 'doctor',
    specialisation: 'Cardiology',
    organisation: 'Harbourside General',
  },
  priya: {
    fullName: 'Priya Raman',
    profession: 'nurse',
    specialisation: 'Ward sister',
    organisation: 'Harbourside General',
  },
  yusuf: {
    fullName: 'Yusuf Haddad',
    profession: 'pharmacist',
    specialisation: 'Antimicrobials',
    organisation: 'Harbourside General',
  },
  mei: {
    fullName: 'Mei Tanaka',
    profession: 'doctor',
    specialisation: 'Dermatology',
    organisation: 'Alderbrook Clinic',
  },
  callum: {
    fullName: 'Callum Reid',
    profession: 'paramedic',
    specialisation: 'Critical care',
    organisation: 'Eastmere Ambulance Service',
  },
} satisfies Record<string, Omit<ProfileInput, 'isListed'>>;

export type DemoClinicianId = keyof typeof DEMO_CLINICIANS;
export type DemoDevices = Readonly<Record<DemoClinicianId, HeadlessDevice>>;

export const DEMO_CLINICIAN_IDS = Object.keys(
  DEMO_CLINICIANS,
) as DemoClinicianId[];
