export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { input: 8, card: 12, chip: 20, sheet: 24, round: 999 };

// Minimum heights in points. `driverButton` is sized for gloves.
export const sizes = { touchTarget: 44, button: 52, driverButton: 60 };
