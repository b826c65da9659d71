export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(11, 37, 69, 0.12)' },
  floating: { boxShadow: '0 4px 14px rgba(11, 37, 69, 0.16)' },
  sheet: { boxShadow: '0 -4px 16px rgba(11, 37, 69, 0.12)' },
};
