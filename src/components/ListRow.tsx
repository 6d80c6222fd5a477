import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, GAP } from '../styles/metrics';
import type { TextVariant } from '../styles/textStyles';
import type { ColorToken, Tone } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './buttons/Touchable';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorToken;
  subtitle?: string;
  subtitleColor?: ColorToken;
  /** The current value of a setting, shown after the title. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the disc that `icon` draws. */
  leading?: ReactNode;
  /** Replaces the chevron; `null` removes it. It must not be a control. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Tells a screen reader what a press does, when the title does not. */
  hint?: string;
}

/** A row of a `CardGroup` or a sheet. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, onPress } = props;
  const { trailing = onPress && <Icon name="chevron-forward" size={18} /> } = props;

  const content = (
    <>
      {leading ?? (icon && <IconDisc name={icon} tone={props.tone} size={34} />)}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant={props.titleVariant} color={props.titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color={props.subtitleColor}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? <AppText color="textSecondary">{value}</AppText> : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      accessibilityHint={props.hint}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  text: { flexGrow: 1, flexShrink: 1 },
});
