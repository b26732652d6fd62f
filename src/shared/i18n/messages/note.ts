import { defineMessages } from '../define-messages';

export const note = defineMessages({
  en: {
    label: { day: 'Note for {{date}}', photo: 'Note for this photo' },
    placeholder: { day: 'Add a note about this day', photo: 'Add a note' },
    counter: '{{characterCount, number}}/{{maxLength}}',
    done: 'Done',
    tooLong:
      'Only the first {{maxLength}} characters are saved. Shorten the note to keep its ending.',
    saveFailed:
      'This note isn’t saved yet. Free up some storage and try again.',
    replaced: {
      field: 'An edit on another phone replaced what you wrote here:',
      day: 'An edit on another phone replaced your note for {{date}}:',
      photo:
        'An edit on another phone replaced your note on a photo from {{date}}:',
      text: '“{{text}}”',
      currentText: 'It now reads “{{text}}”',
      restore: 'Restore',
      discard: 'Discard',
    },
  },
  ja: {
    label: { day: '{{date}}のメモ', photo: 'この写真のメモ' },
    placeholder: { day: 'この日のメモを書く', photo: 'メモを書く' },
    counter: '{{characterCount, number}}/{{maxLength}}',
    done: '完了',
    tooLong:
      '保存されるのは最初の{{maxLength}}文字です。最後まで残すには、短くしてください。',
    saveFailed: 'メモを保存できていません。空き容量を確認してください。',
    replaced: {
      field: 'ここに書いたメモが、別の端末での編集に置き換わりました。',
      day: '{{date}}のメモが、別の端末での編集に置き換わりました。',
      photo: '{{date}}の写真のメモが、別の端末での編集に置き換わりました。',
      text: '元のメモ「{{text}}」',
      currentText: '現在のメモ「{{text}}」',
      restore: '復元',
      discard: '破棄',
    },
  },
});
