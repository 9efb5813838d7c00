import type { LanguageFile } from './language-file';
import { LATIN_NAMES } from './latin-names';

export const vi: LanguageFile = {
  prompts: {
    word: 'Từ nào có trong bài đọc?',
    otherWord: 'Từ nào cũng có trong bài đọc?',
    firstWord: 'Bài đọc bắt đầu bằng từ nào?',
    lastWord: 'Bài đọc kết thúc bằng từ nào?',
    first: 'Phần nào xuất hiện trước nhất trong bài đọc?',
    next: 'Ngay sau những từ này là gì?',
    missing: 'Từ nào còn thiếu?',
  },
  words: `
    lá cá đá cỏ hồ áo đi ăn ấm mở gà mưa gió cây hoa núi nhà mây sao hạt cửa hát vui mới bạn tay
    cao ngủ tìm sông biển chim vườn bánh nắng rừng làng chạy nghe giúp ngọt hiền xanh sáng mang
    rộng chơi đường trăng ruộng trồng nhanh tiếng ngoan sương giếng trắng chung thuyền thương
    trường nghiêng chuông chuyện thưởng`,
  functionWords: `
    và hay hoặc nhưng mà thì là của cho với về ở tại trong trên dưới từ đến vì bởi nên nếu khi như
    để rằng này đó ấy kia nào gì ai đâu tôi ta con em mình ngươi người họ nó chúng các những mọi
    mỗi một cái sự điều việc đã đang sẽ vẫn cũng đều chỉ rất không chẳng chưa đừng hãy xin có được
    bị phải ra vào lại rồi hơn nhất cả tất hỡi ơi kẻ vậy thế`,
  holyNames: `
    ${LATIN_NAMES} chúa đức trời thiên thượng đế đấng ngài cha thánh thần linh giê* giêsu kitô
    ki-tô christ ma-ri* giuse môsê môi-se áp-ra-ham y-sơ-ra-ên ít-ra-en nê-phi a-la ala qur koran
    phật bụt pháp tăng bồ tát di đà a-di-đà quán quan âm thích tôn a-men`,
};
