import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useRef, useState } from 'react';
import { type TextInputInstance, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { CoverNotices } from '../components/availability/CoverNotices';
import { CaseLibrary } from '../components/cases/CaseLibrary';
import {
  ChatFilterChips,
  type FilterChip,
} from '../components/chats/ChatFilterChips';
import { ChatsHeader } from '../components/chats/ChatsHeader';
import { ConnectionStatus } from '../components/chats/ConnectionStatus';
import { EmptyChats } from '../components/chats/EmptyChats';
import { FilteredChatList } from '../components/chats/FilteredChatList';
import { useCollapsingSearch } from '../components/chats/useCollapsingSearch';
import { InviteSheet } from '../components/contacts/InviteSheet';
import { useInviteMutation } from '../components/contacts/useInviteMutation';
import { WorkOverview } from '../components/handovers/WorkOverview';
import { JoinNotices } from '../components/joinRequests/JoinNotices';
import { AlertRestrictionNotice } from '../components/notifications/AlertRestrictionNotice';
import { ChatsSearchResults } from '../components/search/ChatsSearchResults';
import { LibraryList } from '../components/teachingLibrary/LibraryLinks';
import { UrgentBanners } from '../components/urgency/UrgentBanners';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import { createThemedStyles, sizes } from '../theme';
import {
  IconButton,
  InertView,
  SearchField,
  TabScreen,
  useAndroidBack,
} from '../ui';

// Constant elements, so that the memoised list does not render again with the screen. They scroll with the list.
const NOTICES = (
  <>
    <AlertRestrictionNotice />
    <CoverNotices />
    <JoinNotices />
  </>
);
const OVERVIEW = (
  <>
    {NOTICES}
    <WorkOverview />
  </>
);

export function ChatsScreen() {
  const styles = useStyles();
  const inviteMutation = useInviteMutation();
  const searchFieldRef = useRef<TextInputInstance>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [chip, setChip] = useState<FilterChip>('all');
  const [toolbarHeight, setToolbarHeight] = useState(2 * sizes.touchTarget);
  const {
    isCollapsed,
    toolbarStyle,
    fieldStyle,
    buttonStyle,
    expandSearch,
    holdSearchOpen,
    releaseSearch,
    handleScroll,
  } = useCollapsingSearch();
  const hasChats = useLiveQuery(
    ({ conversationActivity }) =>
      conversationActivity.listConversationIds().length > 0,
    [],
  );

  useAndroidBack(useIsFocused() && query !== '', () => setQuery(''));

  function focusSearch(): void {
    holdSearchOpen();
    // The field is inert until the next render.
    requestAnimationFrame(() => searchFieldRef.current?.focus());
  }

  function selectChip(newChip: FilterChip): void {
    expandSearch();
    setChip(newChip);
  }

  function renderList() {
    if (chip !== 'cases' && deferredQuery === '') {
      return (
        <FilteredChatList
          key={chip}
          filter={chip}
          paddingTop={toolbarHeight}
          notices={NOTICES}
          overview={OVERVIEW}
          onScroll={handleScroll}
        />
      );
    }
    return (
      <View style={[styles.content, { marginTop: toolbarHeight }]}>
        {chip === 'cases' ? (
          <CaseLibrary query={deferredQuery}>
            <LibraryList />
          </CaseLibrary>
        ) : (
          <ChatsSearchResults query={deferredQuery} />
        )}
      </View>
    );
  }

  return (
    <TabScreen testID="chats-screen">
      <ChatsHeader
        searchButton={
          isCollapsed && (
            <Animated.View style={buttonStyle}>
              <IconButton
                icon={Search}
                label={t('common.search')}
                onPress={focusSearch}
              />
            </Animated.View>
          )
        }
      />
      <ConnectionStatus />
      <UrgentBanners />
      {hasChats ? (
        <View style={styles.content}>
          <Animated.View
            style={[styles.toolbar, toolbarStyle]}
            onLayout={event =>
              setToolbarHeight(event.nativeEvent.layout.height)
            }
          >
            <Animated.View style={fieldStyle}>
              <InertView isInert={isCollapsed}>
                <SearchField
                  ref={searchFieldRef}
                  label={
                    chip === 'cases'
                      ? t('chatList.searchCases')
                      : t('search.searchChats')
                  }
                  value={query}
                  onChangeText={text => {
                    expandSearch();
                    setQuery(text);
                  }}
                  onBlur={releaseSearch}
                  style={styles.searchField}
                />
              </InertView>
            </Animated.View>
            {(chip === 'cases' || deferredQuery === '') && (
              <ChatFilterChips selectedChip={chip} onSelect={selectChip} />
            )}
          </Animated.View>
          {renderList()}
        </View>
      ) : (
        <EmptyChats notices={NOTICES} onInvite={inviteMutation.mutate} />
      )}
      <InviteSheet mutation={inviteMutation} />
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { flex: 1, overflow: 'hidden' },
  // The toolbar lies over the list, so that collapsing it does not resize the list.
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.backgroundPrimary,
  },
  searchField: { paddingHorizontal: spacing.listMargin },
}));
