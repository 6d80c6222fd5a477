import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { useMemo, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
const STATUS_ICONS = String.fromCodePoint(glyphs.cellular, glyphs.wifi, glyphs['battery-full']);

function SystemBars({ insets }: { insets: EdgeInsets }) {
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar" style={{ height: insets.top }}>
        <time>9:41</time>
        <span className="status-icons">{STATUS_ICONS}</span>
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}

/** Supplies the safe area that `SafeAreaProvider` measures on a phone. */
export function PhoneScreen({
  hasSystemBars,
  children,
}: PropsWithChildren<{ hasSystemBars: boolean }>) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const systemInsets = width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={hasSystemBars ? systemInsets : NO_INSETS}>
        {children}
        {hasSystemBars && <SystemBars insets={systemInsets} />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
