import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { resolveCategory } from '../domain/categories';
import type { Appliance } from '../domain/records/appliance';
import { useServices } from '../hooks/appContext';
import { useColors } from '../hooks/useColors';
import { CONTROL_RADIUS } from '../styles/metrics';
import { CategoryIcon } from './CategoryIcon';

interface ApplianceAvatarProps {
  appliance: Pick<Appliance, 'name' | 'category'> & { photoRelPath?: string | null };
  size: number;
  isRound?: boolean;
}

/** Shows the appliance's photo, or its category icon when it has no photo that loads. */
export function ApplianceAvatar({ appliance, size, isRound = false }: ApplianceAvatarProps) {
  const { attachmentService } = useServices();
  const backgroundColor = useColors().primaryContainer;
  const [unreadableRelPath, setUnreadableRelPath] = useState<string | null>(null);
  const { photoRelPath } = appliance;
  const dimensions = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : CONTROL_RADIUS,
  };

  return (
    <View style={[styles.avatar, dimensions, { backgroundColor }]} aria-hidden>
      {photoRelPath && photoRelPath !== unreadableRelPath ? (
        <Image
          source={{ uri: attachmentService.getStoredFileUri(photoRelPath) }}
          resizeMethod="resize"
          onError={() => setUnreadableRelPath(photoRelPath)}
          style={dimensions}
        />
      ) : (
        <CategoryIcon category={resolveCategory(appliance)} size={Math.round(size * 0.6)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
