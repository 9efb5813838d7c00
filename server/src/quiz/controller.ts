import type { RequestHandler } from 'express';
import { makeQuiz } from './generator';
import { validQuizRequest } from './validation';

export const createQuiz: RequestHandler = (req, res) => {
  res.json(makeQuiz(validQuizRequest(req.body)));
};
