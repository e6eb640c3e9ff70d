/** The lines that the tutor can say in any topic. It says each at most once in a talk. */
export const TUTOR_LINES = {
  positive: [
    'That sounds great!',
    'How nice!',
    'I can tell that you enjoy it.',
    "I'm glad to hear that.",
    'That sounds like fun.',
    'What a good feeling!',
  ],
  negative: [
    "I'm sorry to hear that.",
    "That doesn't sound easy.",
    'I understand how you feel.',
    "That's fair. It isn't for everyone.",
    'Many people feel the same way.',
  ],
  neutral: [
    'I see.',
    "That's interesting.",
    'Thanks for telling me.',
    'That makes sense.',
    'Good to know.',
    'Got it.',
    'All right.',
    'I follow you.',
  ],
  reassurance: [
    "That's okay. Let's try another question.",
    "No problem. Here's a different one.",
    "Don't worry. We can move on.",
  ],
  deflection: [
    "Good question! I'm only a program, so I'd rather hear from you.",
    "I don't have a good answer to that, but I have a question for you.",
  ],
  elaboration: [
    'Can you tell me a little more?',
    'Could you give me an example?',
    'Try a full sentence. What else can you say about that?',
  ],
  transition: ["Let's talk about something else.", "Here's a new topic.", 'Time for a change of subject.'],
};

export const CLOSING_LINES = {
  goodbye: 'It was nice talking with you. See you next time!',
  limit: "We're out of time for today. Thanks for a great talk!",
  exhausted: "You've answered all my questions. Thanks for a great talk!",
};
