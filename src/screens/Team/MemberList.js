import { compareAlphabetically } from '@dentwright/domain/text/collation.js';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { CardListItem } from '../../components/CardListItem.js';
import { SearchField } from '../../components/SearchField.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../components/theme/tokens.js';
import { useGuardedPress } from '../../components/useGuardedPress.js';
import { MemberRow } from './MemberRow.js';

const SECTION_TITLES = { invited: 'Invited', active: 'Members', removed: 'Former members' };
const MIN_MEMBER_COUNT_FOR_SEARCH = 10;

const getSortKey = (member) => (member.role === 'owner' ? '' : member.name || member.email);

function groupMembers(members, searchText) {
  const searchTerm = searchText.trim().toLowerCase();
  const matches = members
    .filter((member) => `${member.name} ${member.email}`.toLowerCase().includes(searchTerm))
    .sort((first, second) => compareAlphabetically(getSortKey(first), getSortKey(second)));
  return Object.entries(SECTION_TITLES)
    .map(([status, title]) => ({
      key: status,
      title,
      data: matches.filter((member) => member.status === status),
    }))
    .filter((section) => section.data.length > 0);
}

export function MemberList({ members, onSelect, onRefresh }) {
  const [searchText, setSearchText] = useState('');
  const refresh = useGuardedPress(onRefresh);
  const sections = groupMembers(members, searchText);
  const isSearchable = members.length >= MIN_MEMBER_COUNT_FOR_SEARCH || searchText !== '';

  return (
    <SectionList
      sections={sections}
      keyExtractor={(member) => member.id}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh.isPending}
      onRefresh={refresh.handlePress}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isSearchable ? (
          <View style={styles.search}>
            <SearchField label="Name or e-mail" value={searchText} onChangeText={setSearchText} />
          </View>
        ) : null
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={`${section.title} · ${section.data.length}`} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <MemberRow member={item} onSelect={onSelect} />
        </CardListItem>
      )}
      ListFooterComponent={
        <Text variant="secondary" color="textMuted" align="center" style={styles.note}>
          {sections.length === 0
            ? 'No one matches that search.'
            : "Technicians use your prices and see only their own estimates. You see everyone's."}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  search: { paddingTop: spacing.md },
  sectionHeader: { paddingVertical: spacing.sm },
  note: { padding: spacing.lg },
});
