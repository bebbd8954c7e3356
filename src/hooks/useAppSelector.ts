import { useSelector } from 'react-redux';
import type { AppState } from '../redux/store';

export const useAppSelector = useSelector.withTypes<AppState>();
