import { Children, type ReactNode } from 'react';
import { Text } from 'react-native';

/** Too small to see, and large enough for iOS to use a second font object. */
const FONT_SIZE_DELTA = 0.02;

/**
 * The font's "fi" ligature drops the dot, so "Profil" reads as the Turkish "Profıl". React Native's
 * renderer rejects `no-common-ligatures`, and iOS keeps ligatures under `letterSpacing`. No ligature
 * spans two font sizes, so each such "f" gets its own. The characters stay unchanged.
 */
export function breakLigatures(children: ReactNode, fontSize: number): ReactNode {
  return Children.map(children, (child) => {
    if (typeof child !== 'string') return child;
    return child.split(/f(?=i)/).flatMap((part, index) => {
      if (index === 0) return [part];
      return [
        <Text key={index} style={{ fontSize: fontSize - FONT_SIZE_DELTA }}>
          f
        </Text>,
        part,
      ];
    });
  });
}
