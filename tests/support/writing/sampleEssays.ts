export const TRIP_PROMPT =
  'Describe a memorable trip. Where did you travel, and what did the journey teach you?';

export const FLUENT_ESSAY = `Last winter, my family took a trip to the mountains of Nantou, and it changed the way I think about travel. We had planned every hour of the journey, from the first train to the last meal, because my father dislikes surprises.

On the second morning, however, a landslide blocked the only road out of the village. At first we were frustrated, since the sunrise tour had been canceled. Then an elderly farmer noticed us waiting by the bus stop and invited us into her kitchen. While the rain poured outside, she showed us how to roast tea leaves and told stories about the years before the road was built. As a result, the afternoon that we had expected to waste became the highlight of our vacation.

Looking back, I realize that a schedule can only take a traveler so far. Although I still enjoy making plans, I now leave room for the unexpected, because the most valuable memories often come from people whom we never intended to meet.`;

export const WEAK_ESSAY = `Last year i go to trip with my famly. We very like travel. There have many peoples in the train. My brother he is very happy because he can eats many food. I am not happy becuse is very hot and i dont have water. We go to see a old temple and take many photo. The temple very big. My mother say we must to walk more fast. I want buy a ice cream but my father dont give me money. After we go to hotel and sleep. The hotel have two bed and one tv. I watch tv and my brother play game. Next day we back home. Although i am tired but i think this trip is good. I hope can go again with my frend because travel make me learn many knowledges.`;
