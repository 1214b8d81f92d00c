import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { ActionRow, type PanelAction } from './action-row';
import type { DevState } from './dev-store';
import { listSections } from './sections';

/** Renders outside the app, so it uses neither the app's theme nor its translations. */
export function DevPanel({ state }: { state: DevState }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function runAction({ label, run }: PanelAction): Promise<void> {
    setFailure(null);
    try {
      await run();
    } catch (error) {
      setFailure(`"${label}" failed: ${String(error)}`);
    }
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label="Close the dev panel"
        onPress={() => setIsOpen(false)}
        style={styles.backdrop}
      />
      {failure !== null && <Text style={styles.failure}>{failure}</Text>}
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {listSections(state).map((section, index) => (
          <ActionRow key={index} {...section} onRun={runAction} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // 16 points wide in all, so that it stays inside the screens' side margin.
  handle: { position: 'absolute', top: '30%', right: 0, paddingHorizontal: 5, paddingVertical: 16 },
  grip: { width: 6, height: 44, borderRadius: 3, backgroundColor: '#3556C4B3' },
  backdrop: { flex: 1, backgroundColor: '#00000033' },
  panel: { flexGrow: 0, maxHeight: '55%', backgroundColor: '#19191E' },
  content: { gap: 14, padding: 16, paddingBottom: 48 },
  failure: { padding: 16, color: '#FF7259', backgroundColor: '#3A1913', fontSize: 13 },
});
