export const SERVER_PAGES = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy policy', path: '/privacy' },
  { label: 'How deletion works', path: '/delete-account' },
];
