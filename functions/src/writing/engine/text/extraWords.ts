import { createWordSet } from './wordClasses';

const TECHNOLOGY = `
  ai app apps cyber cyberbullying cybersecurity chatbot chatbots chatgpt cryptocurrency ebook ebooks esports
  facebook google googled googling hashtag influencer influencers instagram kahoot livestream livestreaming
  netflix offline online pc playlist podcast podcasts smartwatch snapchat spotify tiktok tv uber unfriend
  videogame videogames vlog vlogs vlogger vlogging webinar whatsapp wifi youtube youtuber youtubers`;
const DAILY_LIFE = `
  afterschool anime animes antivaxxer bodyweight burnout coronavirus cosplay covid crossfit fairytale fanbase fangirl lightbulb
  gamer gamers healthcare homebody homeschool homeschooling karaoke likeable lockdown lockdowns manga matchup mindset
  multitask multitasking positivity relatable rewatch rewatched rewatching romcom sanitizer sanitizers skillset
  staycation storyline takeaway teamwork unvaccinated wellbeing zumba`;
const TAIWAN = `
  baozi bento boba dumpling erhu hakka hotpot kimchi longan lychee mahjong matcha miso mochi mrt oolong pinyin
  ramen taro tofu udon xiaolongbao zhuyin zongzi`;
const INFORMAL = `
  ahh aww btw gonna gotta haha hahaha hehe hmm hmmm idk kinda lol nah nope ohh ok okay omg sorta umm wanna yay
  yeah yep yup`;
const OTHER = 'cm de dreamt etc kg km leant learnt nba pm spelt vs';

/** Correct words that the dictionary lacks. */
export const EXTRA_WORDS = createWordSet([TECHNOLOGY, DAILY_LIFE, TAIWAN, INFORMAL, OTHER].join(' '));
