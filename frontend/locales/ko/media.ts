export const media = {
  addPhoto: '사진 추가',
  cameraDenied: {
    title: '카메라 권한이 꺼져 있어요',
    message:
      '바로 찍어 올리려면 설정에서 카메라를 허용해 주세요. 앨범의 사진은 지금도 고를 수 있어요.',
  },
  chooseFromLibrary: '앨범에서 선택',
  nextPhoto: '다음 사진',
  openInYouTube: 'YouTube에서 보기',
  photoNumber: '사진 {{number}}',
  playVideo: '영상 재생',
  previousPhoto: '이전 사진',
  recovered: {
    notice: '앱이 다시 시작됐어요. 방금 고른 사진은 사진을 추가할 때 다시 쓸 수 있어요.',
    use: '방금 고른 사진 쓰기',
  },
  removePhoto: '사진 {{number}} 삭제',
  takePhoto: '카메라로 찍기',
  videoFailed: '앱에서 재생할 수 없는 영상이에요.',
  errors: {
    dailyUploadLimit: '오늘 올릴 수 있는 사진 수를 넘었어요. 내일 다시 시도해 주세요.',
    missingPhoto: '사진 파일을 찾을 수 없어요. 그 사진을 지우고 다시 추가해 주세요.',
    unreadablePhoto: '사진을 불러오지 못했어요. 다른 사진을 골라 주세요.',
  },
};
