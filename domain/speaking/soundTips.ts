import type { LocalizedText } from '@/domain/language';

import type { Phone } from './phone';

function createTip(zh: string, en: string): LocalizedText {
  return { 'zh-TW': zh, en };
}

/** How to make each sound, written for a speaker of Mandarin. */
// prettier-ignore
export const SOUND_TIPS: Record<Phone, LocalizedText> = {
  AA: createTip('嘴巴張大、舌頭放低，像看醫生時說「啊」。', 'Open wide and keep your tongue low, as at the doctor’s.'),
  AE: createTip('下巴往下、嘴角往兩邊拉，嘴型比「ㄝ」大得多。', 'Drop your jaw and spread your lips, much wider than in “bed”.'),
  AH: createTip('嘴巴微開、完全放鬆，聲音要短，不要唸成「ㄚ」。', 'Keep it short, with your mouth relaxed and only half open.'),
  AO: createTip('嘴唇微圓、下巴放低，嘴型保持不動。', 'Round your lips a little, lower your jaw and hold the shape.'),
  AW: createTip('從「ㄚ」滑到「ㄨ」，最後嘴唇要收圓；down 不是「ㄉㄤ」。', 'Start wide open and finish with round lips, also before “n”.'),
  AY: createTip('從「ㄚ」完整滑到「ㄧ」；time 不是「ㄊㄢ」。', 'Start wide open and glide all the way to “ee”.'),
  B: createTip('雙唇閉上再放開，喉嚨要震動；在字尾不要多加「ㄜ」。', 'Close your lips and use your voice. Add no vowel after it.'),
  CH: createTip('嘴唇微嘟、用力送氣，舌頭不要捲，也不要唸成「ㄑㄩ」。', 'Push your lips out and release a burst of air. Don’t curl your tongue.'),
  D: createTip('舌尖抵上齒齦，喉嚨要震動；在字尾輕輕收住，不加「ㄜ」。', 'Tap behind your top teeth with your voice on. Add no vowel after it.'),
  DH: createTip('舌尖輕放齒間，喉嚨震動；不要唸成「ㄌ」或「ㄉ」。', 'Put your tongue between your teeth and use your voice.'),
  EH: createTip('像短促的「ㄝ」，不要滑成「ㄟ」。', 'Keep it short and steady. Don’t glide as in “day”.'),
  ER: createTip('舌頭往後縮但不碰上顎，整個音都要帶捲舌。', 'Pull your tongue back without touching the roof of your mouth.'),
  EY: createTip('像拉長的「ㄟ」，要滑到「ㄧ」；name 不是「ㄋㄝㄇ」。', 'Make it long and glide toward “ee”, also before a consonant.'),
  F: createTip('上排牙齒輕碰下唇送氣；在字尾不要多加「ㄨ」。', 'Rest your top teeth on your lip and blow. Add no vowel after it.'),
  G: createTip('舌根抵住軟顎，喉嚨要震動；在字尾不要多加「ㄜ」。', 'Lift the back of your tongue and use your voice. Add no vowel after it.'),
  HH: createTip('像對著玻璃哈氣，比「ㄏ」輕，喉嚨不要摩擦。', 'Breathe out softly, as if fogging a window.'),
  IH: createTip('短而放鬆，介於「ㄧ」和「ㄝ」之間；ship 不是 sheep。', 'Keep it short and relaxed: “ship”, not “sheep”.'),
  IY: createTip('嘴角往兩邊拉，像微笑著拉長「ㄧ」。', 'Smile and hold the sound: “sheep”, not “ship”.'),
  JH: createTip('嘴唇微嘟、喉嚨震動，不要唸成「ㄐㄩ」。', 'Say “ch” with your voice on. Add no vowel after it.'),
  K: createTip('舌根抵住軟顎再放開；在字尾只送氣，不加「ㄜ」。', 'Release the back of your tongue with a puff of air and no vowel.'),
  L: createTip('舌尖抵住上齒齦；在字尾也要抵上去，不要唸成「ㄡ」。', 'Touch your tongue behind your top teeth, also at the end of a word.'),
  M: createTip('雙唇閉緊，聲音從鼻子出來；在字尾一定要閉嘴。', 'Close your lips and hum, also at the end of a word.'),
  N: createTip('舌尖抵住上齒齦，聲音從鼻子出來；不要唸成「ㄥ」或「ㄌ」。', 'Hold your tongue behind your top teeth and hum through your nose.'),
  NG: createTip('舌根抬起、舌尖放低，像「ㄥ」的尾音。', 'Lift the back of your tongue and keep its tip down.'),
  OW: createTip('像拉長的「ㄡ」，嘴唇要越收越圓。', 'Make it long, and round your lips more as you finish.'),
  OY: createTip('從圓唇的「ㄛ」滑到「ㄧ」，連成一個音。', 'Glide from round lips to “ee” in one movement.'),
  P: createTip('雙唇閉緊再送氣；在字尾不要多加「ㄨ」。', 'Close your lips and release a puff of air with no vowel.'),
  R: createTip('嘴唇微圓，舌頭後縮且不碰任何地方，不像「ㄖ」有摩擦。', 'Round your lips and pull your tongue back so that it touches nothing.'),
  S: createTip('舌尖靠近齒齦，只送氣；在字尾不要漏掉，也不要唸成「斯」。', 'Hiss with no voice, and keep it at the end of a word.'),
  SH: createTip('嘴唇微嘟，像請人安靜的「噓」，但不帶「ㄩ」。', 'Push your lips out, as when you ask for quiet.'),
  T: createTip('舌尖抵上齒齦再放開；在字尾不要漏掉，也不要唸成「特」。', 'Tap behind your top teeth. At the end of a word, add no vowel.'),
  TH: createTip('舌尖輕放齒間，再送氣。', 'Put your tongue lightly between your teeth and blow.'),
  UH: createTip('短而放鬆，嘴唇不要像「ㄨ」那麼嘟；full 不是 fool。', 'Keep it short, with relaxed lips: “full”, not “fool”.'),
  UW: createTip('嘴唇嘟圓，把「ㄨ」拉長。', 'Round your lips tightly and hold the sound.'),
  V: createTip('上排牙齒輕碰下唇，喉嚨震動；不要唸成「ㄨ」或「ㄈ」。', 'Rest your top teeth on your lower lip and use your voice.'),
  W: createTip('嘴唇先嘟圓再放開，牙齒不要碰到嘴唇。', 'Start with round lips, and keep your teeth off them.'),
  Y: createTip('舌面貼近上顎再滑開；year 和 ear 不一樣。', 'Raise your tongue high, then glide away: “year”, not “ear”.'),
  Z: createTip('嘴型和 [s] 一樣，但喉嚨要震動，像蜜蜂的聲音；不是「ㄗ」。', 'Say “s” with your voice on, like a bee.'),
  ZH: createTip('嘴型和 [ʃ] 一樣，但喉嚨要震動，舌頭不要捲。', 'Say “sh” with your voice on, as in “usually”.'),
};
