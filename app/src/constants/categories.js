/** The editor's presets, by the value of a delivery's `category`. */
export const CATEGORIES = {
  coffee: { label: 'Coffee', icon: 'cafe', unitLabel: 'g' },
  petFood: { label: 'Pet food', icon: 'paw', unitLabel: 'kg' },
  supplements: { label: 'Supplements', icon: 'fitness', unitLabel: 'tablets' },
  razors: { label: 'Razors', icon: 'cut', unitLabel: 'blades' },
  laundry: { label: 'Laundry', icon: 'shirt', unitLabel: 'washes' },
};

export function getCategoryIcon(category) {
  return CATEGORIES[category]?.icon ?? 'cube';
}
