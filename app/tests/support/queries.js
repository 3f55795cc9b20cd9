import { screen, within } from '@testing-library/react-native';

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });
export const queryHeading = (name) => screen.queryByRole('heading', { name });
export const getTimeline = () => screen.getByRole('img', { name: /^Timeline/ });

/** `label` is 'Skipped' or 'Deferred'. */
export const getLedgerTotal = (label) => screen.getByRole('summary', { name: new RegExp(label) });

/** Returns the error inside the frame that shows `label`. */
export function getFieldError(label) {
  const fieldFrame = screen.getByText(label).parent;
  return within(fieldFrame).getByRole('alert');
}

/** Returns each text that matches `pattern`, in the order of the screen. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((text) => text.children.join(''));
}

/** Returns the mounted native views of `type`, for those that have no role or label. */
export function listNativeViews(type, root = screen.container) {
  return root.queryAll((view) => view.type === type);
}
