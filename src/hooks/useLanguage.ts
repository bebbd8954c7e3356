import type { Language } from '@wardline/protocol';
import { selectLanguage } from '../redux/store';
import { useAppSelector } from './useAppSelector';

/** Renders the caller again when the language changes, which `t` alone does not. */
export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}
