export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 12, field: 16, card: 22, sheet: 28, capsule: 999 } as const;

export const sizes = { touchTarget: 44, control: 56, maxContentWidth: 600 } as const;

export const motion = {
  fastMs: 120,
  normalMs: 220,
  slowMs: 450,
  pressedScale: 0.97,
  spring: { damping: 26, stiffness: 300, mass: 0.8 },
} as const;

export const DISABLED_OPACITY = 0.4;
