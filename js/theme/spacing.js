export const spacing = {tiny: 4, small: 8, medium: 12, large: 16, huge: 24};

export const radii = {panel: 22, card: 16, chip: 14, thumbnail: 12, label: 6, pill: 999};

export const shadows = {
  card: {boxShadow: '0px 1px 3px rgba(18, 40, 43, 0.06)'},
  addButton: {boxShadow: '0px 5px 14px rgba(176, 96, 0, 0.28)'},
};

export const MIN_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
export const READING_WIDTH = 720;
