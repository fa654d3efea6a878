import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '@/lib/theme';

type Props = { children: ReactNode };

export default function Themed({ children }: Props): ReactElement {
  return (
    <PaperProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
