/** A refusal whose `message` is written for the user and can be shown as it is. */
export class UserInputError extends Error {
  name = 'UserInputError';
}
