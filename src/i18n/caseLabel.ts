import { type CaseName, getCaseName } from '../services/cases/caseName';
import type { CaseRef } from '../services/cases/caseStore';
import type { MessagingServices } from '../services/session';
import { caseText } from './cases';
import { isolateName } from './common';

/** The patient reference is first, so that truncation keeps it. */
export function prependPatient(patientReference: string, text: string): string {
  return patientReference ? `${isolateName(patientReference)} · ${text}` : text;
}

/** "Bed 2 · Case: Leg ulcer" */
export function formatCaseLabel({ title, patientReference }: CaseName): string {
  return prependPatient(
    patientReference,
    caseText.formatThreadName(title ?? caseText.deletedTitle),
  );
}

/** "Bed 2 · Leg ulcer" */
export function formatShortCaseLabel({
  title,
  patientReference,
}: CaseName): string {
  return prependPatient(patientReference, title ?? caseText.deletedTitle);
}

/** "Bed 2 · Give 2 g". The line has space for one name, so the title only stands in for a missing reference. */
export function formatThreadPreview(
  { title, patientReference }: CaseName,
  preview: string,
): string {
  return prependPatient(
    patientReference || (title ?? caseText.deletedTitle),
    preview,
  );
}

export function getCaseLabel(
  services: MessagingServices,
  ref: CaseRef,
): string {
  return formatCaseLabel(getCaseName(services, ref));
}
