/** Model-written keywords for the corpus's essay titles, of the kind that an editor gives a prompt. */
const KEYWORD_TABLE = `
  Afterschool homework club: homework club school tutor help student teacher grade study assignment stay
  Being busy: busy idle active rest relax time work accomplish goal lazy productive free
  Career commitment: career job choose future young age student college decide interest profession plan
  Cell phones at school: phone smartphone school student class teacher rule distract text emergency call policy
  Community service: community service volunteer help clean neighborhood elderly student litter park people
  Creative arts requirement: art music drama class creative elective talent student draw paint require
  Curfews for teenagers: curfew teenager night parent safe trouble crime home late city law
  Distance learning: online home class video internet student teacher computer learn school attend
  Extended school day: hour day school longer time student tired homework schedule extra learn
  First impressions: impression first meet judge change appearance person opinion friend know interview
  Four-day work week: week day hour school work four schedule tired weekend student energy
  Honesty: honest lie truth trust friend tell feeling hurt secret policy respect
  Imagination: imagination knowledge creative idea invent dream learn think mind art science
  Impact of technology: technology phone computer internet contact people online social communicate life device
  Individuality: yourself individual different unique change world identity accept society pressure confident
  Lunch menus: lunch menu food healthy cafeteria eat student meal vegetable pizza school
  Places to visit: visit place travel trip country city beach culture food see vacation family
  Positive attitudes: positive attitude success happy negative think goal life mood optimistic smile
  Spending time outdoors: outdoors park nature outside exercise fresh air family play walk health
  Success and failure: success failure fail mistake try learn enthusiasm goal persevere lesson achieve
  Three-year high school program: graduate three four year early college school credit job student summer
  Working with a group or alone: group alone team work idea project together help member share focus
  Year-round school: summer break vacation year school forget winter student schedule family month`;

export const KEYWORDS_BY_TITLE = new Map(
  KEYWORD_TABLE.trim()
    .split('\n')
    .map((row) => {
      const [title = '', keywords = ''] = row.trim().split(': ');
      return [title, keywords.split(' ')];
    }),
);
