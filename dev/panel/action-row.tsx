import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export interface PanelAction {
  label: string;
  isSelected?: boolean;
  run(): unknown;
}

export interface PanelSection {
  title: string;
  note?: string;
  actions: PanelAction[];
}

interface ActionRowProps extends PanelSection {
  onRun(action: PanelAction): void;
}

export function ActionRow({ title, note, actions, onRun }: ActionRowProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {note !== undefined && <Text style={styles.label}>{note}</Text>}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            aria-selected={action.isSelected}
            onPress={() => onRun(action)}
            style={({ pressed }) => [
              styles.button,
              action.isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text style={styles.label}>{action.label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#A1A1AC', fontSize: 12, fontWeight: '600' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: '#2E2E36',
  },
  selected: { backgroundColor: '#3556C4' },
  pressed: { opacity: 0.6 },
  label: { color: '#F4F4F5', fontSize: 13 },
});
