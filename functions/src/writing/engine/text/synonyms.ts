/** Words that translate the same Chinese in everyday sentences. */
const SYNONYM_TABLE = `
  like love enjoy fond favorite prefer, want wish hope like, start begin, finish end complete over done,
  big large huge, small little tiny, buy purchase, sick ill, hard difficult tough, easy simple,
  fast quick quickly rapidly, happy glad pleased delighted, sad unhappy upset, angry mad, tired exhausted,
  afraid scared frightened fear, smart clever intelligent bright, beautiful pretty lovely, rich wealthy,
  delicious tasty good, good nice great fine well wonderful excellent, bad terrible awful poor,
  talk speak chat, say tell, see watch look, see meet visit, hear listen, learn study, think believe feel guess suppose,
  arrive reach, return back, leave depart, help assist hand, choose pick select, fix repair mend, close shut,
  need require necessary, allow let permit, answer reply respond, call phone ring telephone, stay remain,
  stop quit, try attempt, seem appear look sound, live stay, hate dislike, understand know, plan intend,
  mother mom mum, father dad, child kid, grandmother grandma, grandfather grandpa, movie film, photo picture photograph,
  store shop, home house, job work career, gift present, bike bicycle, taxi cab, plane airplane flight, subway metro mrt,
  tv television, phone cellphone smartphone telephone mobile, trip travel journey tour vacation, holiday vacation, exam test,
  class lesson course, problem trouble issue matter, mistake error, street road, city town, fall autumn,
  garbage trash rubbish, soccer football, restroom bathroom toilet, doctor physician, student pupil, sea ocean,
  person people guy human, man guy, kind nice friendly, cola coke, become grow turn get, math mathematics, tell inform update notify, contain include, everyone everybody, someone somebody anyone anybody, nobody none, chance opportunity,
  maybe perhaps probably possibly, often frequently usually, almost nearly, right correct, wrong incorrect mistaken,
  famous well-known, cheap inexpensive, important essential crucial vital, strange odd weird, whole entire,
  many lot lots plenty much numerous, near close nearby, rarely seldom hardly, immediately once away,
  dinner supper, reduce decrease lower cut, increase rise grow raise, improve enhance, affect influence impact,
  join attend participate, happen occur, solve resolve, keep maintain, provide offer, get receive obtain gain,
  recently lately, finally eventually, method way, goal aim target, result outcome, color colour, exercise workout`;

export const SYNONYM_SETS = SYNONYM_TABLE.split(',').map((set) => set.trim().split(' '));
