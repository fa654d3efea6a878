import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionRow from '@/components/layout/ActionRow';
import Text from '@/components/layout/Text';
import { radius, shadow, space, usePalette } from '@/lib/theme';
import type { Section } from '@/schemas/section.schema';

type Props = {
  section: Section;
  isCurrent: boolean;
  onOpen: (section: Section) => void;
  onActions: (section: Section) => void;
};

function SectionRow({ section, isCurrent, onOpen, onActions }: Props): ReactElement {
  const { card, tints } = usePalette();
  const { title, pageNo, level } = section;
  const isChapter = level === 0;
  const ink = isCurrent ? tints.info.text : undefined;
  return (
    <View
      style={[
        styles.frame,
        isChapter && [styles.chapter, { backgroundColor: card }],
        isCurrent && { backgroundColor: tints.info.fill },
      ]}
    >
      <ActionRow
        name={title}
        onPress={() => onOpen(section)}
        onActions={() => onActions(section)}
        style={{ paddingLeft: space.lg * (level + 1), paddingVertical: space.sm }}
      >
        <Text
          variant={isChapter ? 'label' : 'body'}
          color={ink}
          style={[styles.title, isChapter && styles.bold]}
        >
          {title}
        </Text>
        <Text variant="secondary" color={ink}>{`p. ${pageNo}`}</Text>
      </ActionRow>
    </View>
  );
}

export default memo(SectionRow);

const styles = StyleSheet.create({
  frame: { borderRadius: radius.row },
  chapter: { boxShadow: shadow.row, marginVertical: space.xs },
  title: { flex: 1 },
  bold: { fontWeight: '600' },
});
