export const en = {
  weeks: {
    previous: "Previous week",
    next: "Next week",
    current: "This week",
    returnToCurrent: "Go to this week"
  }
};
