import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/shared/adapters';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, motion, useTheme, type Tone } from '@/shared/theme';

import { getAvatarColor, getInitial } from './avatar-fallback';
import { Text } from './text';

const DIAMETERS = { small: 32, medium: 44, large: 64, xlarge: 96 };

interface AvatarProps {
  /** `avatarUrl` is a path on the API server. */
  user: { id: string; displayName: string; avatarUrl: string | null };
  /** A named size, or a diameter in points. */
  size?: keyof typeof DIAMETERS | number;
  /** Adds a status dot. The status must also be written beside the avatar. */
  statusTone?: Tone;
}

/** Hidden from screen readers. The initial shows until the image loads, and if it fails. */
export function Avatar({ user, size = 'medium', statusTone }: AvatarProps): ReactElement {
  const { baseUrl } = useAdapters().http;
  const { language } = useLocalization();
  const { tones } = useTheme();
  const styles = useStyles();
  const diameter = typeof size === 'number' ? size : DIAMETERS[size];

  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      <View style={[styles.circle, { backgroundColor: getAvatarColor(user.id) }]}>
        <Text
          variant="headline"
          color="white"
          allowFontScaling={false}
          style={{ fontSize: diameter * 0.4, lineHeight: diameter * 0.56 }}
        >
          {getInitial(user.displayName, language)}
        </Text>
        {user.avatarUrl !== null && (
          <Image
            testID="avatar-image"
            source={{ uri: baseUrl + user.avatarUrl }}
            recyclingKey={user.avatarUrl}
            transition={motion.fastMs}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {statusTone && <View style={[styles.dot, { backgroundColor: tones[statusTone].color }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.capsule,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.capsule,
  },
}));
