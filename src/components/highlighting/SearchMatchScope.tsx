import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useMemo,
  useRef,
} from 'react';
import { View } from 'react-native';

/** The row that a search result opened. */
export interface SearchTarget {
  readonly rowKey: string;
  readonly terms: readonly string[];
}

interface SearchMatch {
  readonly terms: readonly string[];
  /** Set until the first match is located. Call it with a view that ends at the match's line. */
  readonly measureMatch?: (view: ComponentRef<typeof View>) => void;
}

export const SearchMatchContext = createContext<SearchMatch>({ terms: [] });

interface SearchMatchScopeProps {
  terms: readonly string[];
  /** Receives the distance from the top of `children` to the bottom of the first match's line. */
  onMatchMeasured: ((matchOffset: number) => void) | undefined;
  children: ReactNode;
}

/** Highlights `terms` in the message text among `children`. */
export function SearchMatchScope({
  terms,
  onMatchMeasured,
  children,
}: SearchMatchScopeProps) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const searchMatch = useMemo(
    (): SearchMatch => ({
      terms,
      measureMatch:
        onMatchMeasured &&
        (view =>
          viewRef.current &&
          view.measureLayout(viewRef.current, (_x, y, _width, height) =>
            onMatchMeasured(y + height),
          )),
    }),
    [onMatchMeasured, terms],
  );
  return (
    <View ref={viewRef} collapsable={false}>
      <SearchMatchContext value={searchMatch}>{children}</SearchMatchContext>
    </View>
  );
}
