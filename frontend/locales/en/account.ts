export const account = {
  errors: {
    nicknameCharacters: 'Use only Hangul, Latin letters, digits and underscores.',
    nicknameLength: 'A nickname has 2 to 16 characters.',
    nicknameTaken: 'That nickname is taken.',
  },
};
