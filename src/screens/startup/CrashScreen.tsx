import { ThemeProvider } from '@rneui/themed';
import type { FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { FailureMessage } from '../../components/FailureMessage';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { THEMES } from '../../theme';

/** Replaces the app after a rendering error. Settings may be unreadable, so it follows the system theme. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;

  return (
    <ThemeProvider theme={theme}>
      <ScreenFrame>
        <FailureMessage
          title="Something went wrong"
          message="Nameplate couldn’t show this screen. Everything you saved is still on this phone."
          onRetry={resetErrorBoundary}
        />
      </ScreenFrame>
    </ThemeProvider>
  );
}
