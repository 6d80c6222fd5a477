import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  color?: ColorToken;
}

export function SectionTitle({ title, color }: SectionTitleProps) {
  return (
    <AppText variant="label" color={color} role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

export function Section({ children, ...titleProps }: PropsWithChildren<SectionTitleProps>) {
  return (
    <View>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 6, paddingBottom: 8, paddingHorizontal: 4 },
});
