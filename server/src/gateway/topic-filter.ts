/** Whether an MQTT subscription to `filter` covers `topic`. */
export function matchesTopic(filter: string, topic: string): boolean {
  const filterLevels = filter.split("/");
  const topicLevels = topic.split("/");
  const hasMultiLevelWildcard = filterLevels.at(-1) === "#";
  if (hasMultiLevelWildcard) filterLevels.pop();
  return (
    (hasMultiLevelWildcard ? filterLevels.length <= topicLevels.length : filterLevels.length === topicLevels.length) &&
    filterLevels.every((level, index) => level === "+" || level === topicLevels[index])
  );
}
