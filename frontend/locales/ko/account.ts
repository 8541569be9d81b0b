export const account = {
  errors: {
    nicknameCharacters: '한글, 영문, 숫자, 밑줄(_)만 쓸 수 있어요.',
    nicknameLength: '닉네임은 2~16자로 정해 주세요.',
    nicknameTaken: '이미 사용 중인 닉네임이에요.',
  },
};
