import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Quote } from '../logic/types';

import QuoteCard from './QuoteCard';

type Props = { results: Quote[]; onOpen: (quote: Quote) => void };

/** A few results inside another screen. */
export default function ResultList({ results, onOpen }: Props): ReactElement {
  return (
    <View>
      {results.map((quote, index) => (
        <QuoteCard key={index} quote={quote} onOpen={onOpen} />
      ))}
    </View>
  );
}
