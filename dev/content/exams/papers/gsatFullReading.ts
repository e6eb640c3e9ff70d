import { createChoice, createFillIn, joinParagraphs } from '../itemBuilders';
import type { SampleSection } from '../SamplePaper';

const reading: SampleSection = {
  name: '閱讀測驗',
  instructions: '閱讀文章後，選出最適當的答案。',
  skill: 'reading',
  itemPoints: 2,
  groups: [
    {
      passage: joinParagraphs(
        'In the early 1970s, wheelchair users in Berkeley, California, faced a small but serious obstacle at every corner: the curb. A drop of fifteen centimeters was enough to turn a city block into an island. After pressure from local activists, the city began cutting gentle ramps into its sidewalks. Critics complained that public money was being spent on a tiny minority.',
        'Then something unexpected happened. Parents with strollers headed straight for the ramps. So did delivery workers with carts, travelers with suitcases, and children on bicycles. A feature designed for a few had made life easier for nearly everyone. This pattern is now known as the "curb-cut effect."',
        'Examples are not limited to streets. Television captions were developed for deaf viewers, but today they are switched on by language learners and by commuters watching videos on noisy trains. Audiobooks, first recorded for blind readers, now keep millions of drivers company.',
        'Some advocates, however, are uneasy about the popularity of this argument. If we support accessible design only when it benefits the majority, they ask, what will happen to features such as Braille signs, which sighted people will never use? In their view, the wider benefits are just icing on the cake. The real reason to remove a barrier is that everyone has the right to take part in society.',
      ),
      items: [
        createChoice(
          'What is the passage mainly about?',
          [
            'Why Berkeley became a center of political activism.',
            'How designs for disabled people can serve others too.',
            'How new technology has changed the way people commute.',
            'Why cities should spend more money on repairing streets.',
          ],
          'B',
          '全文以路緣斜坡、字幕和有聲書說明「為身障者做的設計也造福其他人」。其餘選項只沾到細節，或文中沒有提到。',
        ),
        createChoice(
          'Which of the following is the best example of the curb-cut effect?',
          [
            'A museum lowers its weekday ticket prices to attract more students.',
            'A game made for teenagers sells poorly among older adults.',
            'A station adds Braille maps that only blind passengers read.',
            'A peeler made for people with weak hands is a hit with all cooks.',
          ],
          'D',
          '路緣斜坡效應是「為少數人設計，結果大家都受惠」。為手部無力者設計的削皮器廣受歡迎正是如此；(C) 只有視障者受惠。',
        ),
        createChoice(
          'What does "icing on the cake" in the last paragraph most likely mean?',
          ['A welcome extra.', 'A hidden danger.', 'A basic requirement.', 'A false promise.'],
          'A',
          '下一句說「真正的理由」是人人都有參與社會的權利，可見大眾受惠只是「錦上添花」的額外好處。',
        ),
        createChoice(
          'Why are some advocates uneasy?',
          [
            'Ramps have become too crowded for wheelchair users.',
            'Captions and audiobooks are replacing printed books.',
            'Features that help only a minority may lose support.',
            'The cost of accessible design has been rising quickly.',
          ],
          'C',
          '末段指出：如果只在多數人受惠時才支持無障礙設計，像點字標示這種只幫助少數人的設施就可能被忽略。',
        ),
      ],
    },
    {
      passage: joinParagraphs(
        'The Saharan silver ant lives in one of the hottest places on Earth, yet it leaves its nest only around midday, when the sand can reach 60°C or more. The timing seems suicidal, but it makes sense. The lizards that hunt the ants must retreat underground at that hour, and the desert is dotted with the bodies of insects that the heat has just killed. The ants have about ten minutes to collect this food before they, too, are cooked.',
        'Several adaptations make the trip possible. Long legs lift the body four millimeters above the ground, where the air is noticeably cooler. The ants are also astonishingly fast, covering about a hundred times their own body length each second. In addition, they produce proteins that protect their cells from heat. Most animals make these only after they have become too hot; silver ants make them before stepping outside.',
        'Their most striking tool, though, is the coat that gives them their name. Each hair is shaped like a triangular prism and reflects sunlight like a mirror. When researchers shaved some ants and placed them under a lamp, the bare insects grew several degrees hotter than the unshaved ones. Engineers are now copying the structure in the hope of making roofs and fabrics that stay cool without using any electricity.',
      ),
      items: [
        createChoice(
          'Why do silver ants go out around midday?',
          [
            'Their enemies are hiding and food is available.',
            'Their nests become too hot for them to stay in.',
            'They need bright sunlight to warm their muscles.',
            'They can catch live insects more easily then.',
          ],
          'A',
          '第一段提到正午時蜥蜴躲到地下，地面上又有剛被熱死的昆蟲可撿。牠們撿的是屍體，所以 (D) 不對。',
        ),
        createChoice(
          'What does "these" in the second paragraph refer to?',
          ['Adaptations.', 'Legs.', 'Proteins.', 'Cells.'],
          'C',
          '前一句說牠們「製造」保護細胞的蛋白質；make these 的 make 呼應 produce，所以 these 指 proteins。',
        ),
        createChoice(
          'What did the experiment with the lamp show?',
          [
            'The ants run faster in strong light.',
            'The hairs help keep the ants cool.',
            'The hairs grow back within minutes.',
            'The ants find their way by the sun.',
          ],
          'B',
          '剃掉毛的螞蟻比沒剃的高了好幾度，證明銀色的毛有降溫作用。',
        ),
        createChoice(
          'Which of the following can be inferred from the passage?',
          [
            'Silver ants can stand less heat than the lizards that hunt them.',
            'Silver ants spend most of the day searching for food on the sand.',
            'Roofs modeled on the ants will need a steady supply of power.',
            'A silver ant that is delayed on its way home is likely to die.',
          ],
          'D',
          '牠們只有約十分鐘，超過就會被「烤熟」，可推知回程耽擱很可能送命。其餘三項都與文意相反。',
        ),
      ],
    },
    {
      passage: joinParagraphs(
        'Until the nineteenth century, every town in Britain kept its own time. Noon was simply the moment when the sun stood highest, so clocks in Bristol ran about ten minutes behind those in London, which lies farther east. Since the journey between the two cities took the better part of a day by horse-drawn coach, hardly anyone noticed.',
        'The railways changed that. Passengers who trusted their local clocks missed their trains, and, more alarmingly, crews whose watches disagreed could send two trains onto the same track. In 1840, the Great Western Railway decided to use London time at its stations. Most other companies had followed by 1848. From 1852, the exact time could be sent from the Greenwich Observatory along telegraph wires.',
        'Not everyone welcomed "railway time." To many townspeople, it was one more order from an arrogant capital. Some towns refused to reset their clocks, while others sat on the fence: a public clock in Bristol was given two minute hands, one for each time. The courts, too, held on to local time. In 1858, a man who had lost his case for arriving late won a new hearing, because by the town clock he had been on time.',
        'Only in 1880 did Parliament make Greenwich time the legal standard for Great Britain. By then, the law was merely confirming what most people had been doing for decades.',
      ),
      items: [
        createChoice(
          'How is the information in the passage mainly organized?',
          [
            'By order of importance.',
            'By definition and examples.',
            'By comparing two countries.',
            'By the order of events.',
          ],
          'D',
          '文章從十九世紀以前寫到 1840、1852、1858、1880 年，依照時間先後敘述。',
        ),
        createChoice(
          'Before railway time, when it was noon in London, about what time did clocks in Bristol show?',
          ['11:40 a.m.', '11:50 a.m.', '12:10 p.m.', '12:20 p.m.'],
          'B',
          '布里斯托的鐘比倫敦「慢」（behind）約十分鐘，所以倫敦正午時，當地是 11:50。',
        ),
        createChoice(
          'What does "sat on the fence" in the third paragraph mean?',
          [
            'Protested in public.',
            'Protected their own property.',
            'Avoided choosing a side.',
            'Gave up their traditions.',
          ],
          'C',
          '冒號後的例子是一座鐘裝兩根分針、兩種時間都顯示，也就是「不選邊站」。',
        ),
        createChoice(
          'Which of the following statements is true?',
          [
            'Most people used Greenwich time before the law required it.',
            'The courts adopted London time earlier than the railways did.',
            'Coach drivers were the first to demand a national standard.',
            'The telegraph was sending out Greenwich time before 1840.',
          ],
          'A',
          '末段說 1880 年的法律只是確認多數人行之數十年的做法。法院比鐵路晚採用；電報報時始於 1852 年；(C) 未提及。',
        ),
      ],
    },
  ],
};

const mixed: SampleSection = {
  name: '混合題',
  instructions: '本大題包含填充、多選與簡答，請依各題說明作答。',
  skill: 'reading',
  itemPoints: 2,
  groups: [
    {
      passage: joinParagraphs(
        'For one month, students at Hillside High locked their phones away during the school day. The school paper asked six of them how it went.',
        '(A) Amber: I used to check my messages every few minutes. Now I can concentrate for a whole period, and my math grade has gone up.',
        '(B) Ben: My part-time job sends out shift changes by text. I missed two of them and nearly got fired. The rule has to go.',
        '(C) Chloe: Lunch used to be silent, with everyone staring at a screen. These days we play cards and talk, and I have made three new friends.',
        '(D) Derek: I was against it at first, but it has grown on me. I finish my worksheets in class now instead of taking them home, and I hope the rule stays.',
        '(E) Elena: I am an exchange student, and I rely on a dictionary app. Without it, I could follow only half of each lesson.',
        '(F) Felix: It made no difference to me. I never brought my phone to school anyway.',
      ),
      items: [
        createFillIn(
          '從文章中選出一個單詞，並視需要變化字形，填入空格：\nAmber says that her ______ has improved: she can now keep her mind on a lesson from start to finish.',
          ['concentration'],
          'Amber 說 I can concentrate for a whole period。所有格 her 後面要接名詞，所以把 concentrate 改成 concentration。',
        ),
        createFillIn(
          '從文章中選出一個單詞，並視需要變化字形，填入空格：\nElena had trouble in class because she had been ______ on an app to understand her teachers.',
          ['relying', 'reliant'],
          'Elena 說 I rely on a dictionary app。had been 後面接現在分詞 relying（形容詞 reliant 也可以）。',
        ),
        {
          ...createChoice(
            'Which students say that the rule has benefited them?',
            ['Amber', 'Ben', 'Chloe', 'Derek', 'Elena', 'Felix'],
            'ACD',
            'Amber 更專心、Chloe 交到新朋友、Derek 能在課堂上寫完學習單。Ben 和 Elena 受到不利影響，Felix 則沒有差別。',
          ),
          points: 4,
        },
        createFillIn(
          'Which three-word phrase in the passage means "gradually become more likable to me"?',
          ['grown on me', 'grow on me', 'has grown on me', 'grow on', 'grown on'],
          'Derek 起初反對，後來卻希望規定保留。grow on someone 是「讓某人漸漸喜歡上」。',
        ),
      ],
    },
  ],
};

export const gsatFullReadingSections = [reading, mixed];
