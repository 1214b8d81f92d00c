import { Children, type ReactNode } from 'react';
import { Text } from 'react-native';

/** Too small to see, and large enough for iOS to use a second font object. */
const FONT_SIZE_DELTA = 0.02;
/** Keeps the hook of the f from touching the dot of the i in the bold weights. */
const LETTER_SPACING_EM = 0.04;

/**
 * The font's "fi" ligature drops the dot, so "Profil" reads as the Turkish "Profıl". React Native's
 * renderer rejects `no-common-ligatures`, and iOS keeps ligatures under `letterSpacing`. No ligature
 * spans two font sizes, so each such "f" gets its own. The characters stay unchanged.
 */
export function breakLigatures(children: ReactNode, fontSize: number): ReactNode {
  const style = {
    fontSize: fontSize - FONT_SIZE_DELTA,
    letterSpacing: fontSize * LETTER_SPACING_EM,
  };
  return Children.map(children, (child) => {
    if (typeof child !== 'string') return child;
    // `split` puts each captured "f" at an odd index.
    return child.split(/(f)(?=i)/).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Text key={index} style={style}>
          {part}
        </Text>
      ),
    );
  });
}
