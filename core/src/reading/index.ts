export { followReading, scoreReading, type ReadingFollower, type ReadingScore } from './follow';
export { countWords, tokenise, type Word } from './tokenise';
