const RED = '#FF0000';

export const PALETTES = {
  dark: {
    paper: '#141416',
    panel: '#202024',
    rule: '#3A3A40',
    edge: '#72727B',
    ink: '#ECECEE',
    faint: '#A5A5AE',
    accent: '#FF6FB5',
    onAccent: '#141416',
    caution: '#F0C05A',
    fault: '#FF8A75',
  },
  light: {
    paper: '#F5F5F3',
    panel: '#FFFFFF',
    rule: '#CFCFD2',
    edge: '#85858C',
    ink: '#19191C',
    faint: '#5B5B63',
    accent: '#B4106A',
    onAccent: '#FFFFFF',
    caution: '#7A5200',
    fault: '#B3261E',
  },
  red: {
    paper: '#000000',
    panel: '#0C0000',
    rule: '#4A0000',
    edge: '#B80000',
    ink: RED,
    faint: '#F20000',
    accent: RED,
    onAccent: '#000000',
    caution: RED,
    fault: RED,
  },
};

export const selectPaletteName = ({ settings }) => (settings.redMode ? 'red' : settings.theme);
