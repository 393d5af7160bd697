import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import Glyph from './Glyph';
import { baseTheme } from './tokens';

const settings = { icon: (props: ComponentProps<typeof Glyph>) => <Glyph {...props} /> };

const ThemeRoot = ({ children }: { children: ReactNode }): ReactElement => (
  <PaperProvider theme={baseTheme} settings={settings}>
    {children}
  </PaperProvider>
);

export default ThemeRoot;
