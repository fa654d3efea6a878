import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import Badge from '@/components/feedback/Badge';
import FieldSheet from '@/components/forms/FieldSheet';
import Text from '@/components/layout/Text';
import { radius, space, TOUCH_TARGET } from '@/lib/theme';
import { usePrintedNumbers } from '@/modules/library/data/usePrintedNumbers';
import type { Manual } from '@/schemas/manual.schema';
import { useReader } from '@/state/readerStore';

import { goToPageSchema } from '../logic/goToPage';

type Props = { manual: Manual };

export default function PageControls({ manual }: Props): ReactElement {
  const { page, jumpedFrom, turnTo, jumpTo, returnFromJump } = useReader();
  const printedNumbers = usePrintedNumbers(manual);
  const [isAsking, setIsAsking] = useState(false);
  const { pageCount } = manual;
  const position = `p. ${page} / ${pageCount}`;
  const printed = printedNumbers.get(page) === String(page) ? undefined : printedNumbers.get(page);
  const example = printed ?? printedNumbers.values().next().value;
  const takesPrinted = example !== undefined && /\D/.test(example);

  return (
    <View style={styles.controls}>
      {jumpedFrom !== null && jumpedFrom !== page && (
        <Button
          kind="quiet"
          icon={Undo}
          label={`p. ${jumpedFrom}`}
          accessibilityLabel={`Return to p. ${jumpedFrom}`}
          isCompact
          onPress={returnFromJump}
        />
      )}
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={page <= 1}
        onPress={() => turnTo(page - 1)}
      />
      <TouchableRipple
        role="button"
        aria-label={`${position}${printed ? `, printed ${printed}` : ''}. Go to page`}
        borderless
        onPress={() => setIsAsking(true)}
        style={styles.indicator}
      >
        <View style={styles.numbers}>
          <Text variant="label" aria-live="polite">
            {position}
          </Text>
          {printed ? <Badge tone="neutral" label={printed} /> : null}
        </View>
      </TouchableRipple>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={page >= pageCount}
        onPress={() => turnTo(page + 1)}
      />
      {isAsking && (
        <FieldSheet
          title="Go to page"
          field={{
            label: 'Page number',
            initial: '',
            placeholder: `1 to ${pageCount}${takesPrinted ? `, or as printed: ${example}` : ''}`,
            // Android has no such keypad, and shows its full keyboard.
            keyboardType: takesPrinted ? 'numbers-and-punctuation' : 'number-pad',
          }}
          schema={goToPageSchema(pageCount, printedNumbers)}
          submitLabel="Go"
          onSubmit={jumpTo}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  indicator: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.row,
  },
  numbers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
