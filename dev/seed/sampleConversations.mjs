// A step's `member` is `user` (Maya) or `partner`, and `minutes` is its time after `hours`.
// Each step has one of `text`, `newTask` and `completedTitle`.

export const JONAS_CONVERSATION = {
  topic: 'coding',
  days: [
    {
      daysAgo: 1,
      hours: 17,
      steps: [
        { member: 'partner', minutes: 2, text: 'Hi Maya! What are you building?' },
        { member: 'user', minutes: 3, text: 'A portfolio site. Very slowly' },
        { member: 'partner', minutes: 4, text: "Same with my recipe app. Let's make a list" },
        { member: 'user', minutes: 5, newTask: { title: 'Sketch the screens' } },
        { member: 'user', minutes: 6, newTask: { title: 'Set up the repo' } },
        { member: 'user', minutes: 7, newTask: { title: 'Fix the login form', estimateMin: 40 } },
        { member: 'partner', minutes: 8, newTask: { title: 'Write API tests', important: true } },
        { member: 'partner', minutes: 9, newTask: { title: "Review each other's code" } },
        { member: 'user', minutes: 48, completedTitle: 'Sketch the screens' },
        { member: 'partner', minutes: 50, text: 'That was quick. More tomorrow?' },
      ],
    },
    {
      daysAgo: 0,
      hours: Math.min(9, new Date().getHours()),
      steps: [
        { member: 'partner', minutes: 14, text: "Morning! What's on your plate?" },
        {
          member: 'user',
          minutes: 16,
          text: "The login form. I've been putting it off all week",
        },
        { member: 'user', minutes: 17, text: '40 minutes, no phone?' },
        { member: 'partner', minutes: 21, completedTitle: 'Set up the repo' },
        { member: 'partner', minutes: 22, text: 'Deal. Check in at half past?' },
      ],
    },
  ],
  unreadCount: 2,
};

export const AIKO_CONVERSATION = {
  topic: 'study',
  days: [
    {
      daysAgo: 1,
      hours: 14,
      steps: [
        { member: 'partner', minutes: 1, text: 'Statistics exam on Friday. You?' },
        { member: 'user', minutes: 2, text: 'Biology, next week. One round of 45 minutes?' },
        { member: 'partner', minutes: 3, newTask: { title: 'Problem set 4' } },
        { member: 'partner', minutes: 4, newTask: { title: 'Make a formula sheet' } },
        { member: 'user', minutes: 5, newTask: { title: 'Quiz each other', estimateMin: 20 } },
        { member: 'partner', minutes: 51, completedTitle: 'Problem set 4' },
        { member: 'partner', minutes: 52, text: 'Most I have done all week' },
        { member: 'user', minutes: 54, text: 'Same time tomorrow!' },
      ],
    },
  ],
};

export const TOM_CONVERSATION = {
  topic: 'writing',
  days: [
    {
      daysAgo: 9,
      hours: 18,
      steps: [
        { member: 'user', minutes: 1, text: 'How is the last chapter going?' },
        { member: 'partner', minutes: 40, text: 'Handed in! Taking a break from screens now' },
        { member: 'user', minutes: 42, text: 'Congratulations, you earned it' },
        { member: 'partner', minutes: 43, text: 'Good luck with the exam' },
      ],
    },
  ],
};

export const RICK_CONVERSATION = {
  topic: 'work',
  days: [
    {
      daysAgo: 16,
      hours: 12,
      steps: [{ member: 'partner', minutes: 1, text: 'Want to buy my productivity course?' }],
    },
  ],
};
