export const MAYA_TASKS = {
  doneCounts: [
    1, 1, 2, 3, 2, 1, 0, 1, 2, 2, 4, 2, 1, 2, 3, 2, 1, 0, 2, 2, 3, 2, 4, 2, 3, 3, 2, 3, 4, 2,
  ],
  lists: [
    {
      name: 'Biology exam',
      openTasks: [
        { title: 'Read ch. 3', important: true, dueInDays: 0, estimateMin: 45 },
        {
          title: 'Hand in lab report',
          notes: 'Use the second set of results. Cite at least three sources.',
          important: true,
          dueInDays: 3,
          estimateMin: 60,
          steps: {
            plot: { title: 'Plot the results', done: true, sortIndex: 0 },
            discussion: { title: 'Write the discussion', done: false, sortIndex: 1 },
          },
        },
        { title: 'Email the tutor', dueInDays: -1 },
        { title: 'Review flashcards', dueInDays: 1, repeatRule: 'daily' },
        { title: "Find last year's paper" },
      ],
      doneTitles: [
        'Summarise ch. 2',
        'Print the slides',
        'Book a study room',
        'Label the cell diagram',
      ],
    },
    {
      name: 'Home',
      openTasks: [
        { title: 'Water the plants', dueInDays: 0, estimateMin: 10, repeatRule: 'weekly' },
        { title: 'Return the parcel', dueInDays: 2 },
        { title: 'Pay the rent', dueInDays: 12, repeatRule: 'monthly' },
      ],
      doneTitles: [
        'Call the dentist',
        'Take out recycling',
        'Do the laundry',
        'Buy oat milk',
        'Descale the kettle',
        'Change the sheets',
      ],
    },
    {
      name: 'Portfolio site',
      openTasks: [
        { title: 'Write the about page', dueInDays: 1, estimateMin: 25 },
        { title: 'Choose three projects', dueInDays: 5 },
        { title: 'Compress the photos' },
        { title: 'Ask Jonas for feedback' },
      ],
      doneTitles: ['Register the domain', 'Sketch the home page'],
    },
  ],
};

export const JONAS_TASKS = {
  doneCounts: [
    2, 3, 0, 0, 1, 2, 3, 1, 2, 0, 0, 3, 2, 2, 1, 3, 0, 0, 2, 1, 0, 3, 2, 0, 0, 0, 2, 3, 2, 1,
  ],
  lists: [
    {
      name: 'Recipe app',
      openTasks: [
        { title: 'Add pagination', important: true, dueInDays: 0, estimateMin: 90 },
        { title: 'Write the release notes', dueInDays: 2 },
        { title: 'Try a dark theme' },
      ],
      doneTitles: [
        'Fix the search bug',
        'Update the dependencies',
        'Reply to the bug reports',
        'Back up the database',
        'Resize the thumbnails',
      ],
    },
    {
      name: 'Errands',
      openTasks: [
        { title: 'Repair the bike light', dueInDays: 1 },
        { title: 'Renew the library card' },
      ],
      doneTitles: ['Send the invoice', 'Buy coffee', 'Call Oma'],
    },
  ],
};
