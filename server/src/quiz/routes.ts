import { Router } from 'express';
import type { Context } from '../context';
import { jsonBody } from '../http/jsonBody';
import { limitByCaller } from '../limits/caller';
import { createQuiz } from './controller';

export const quizRoutes = ({ limits }: Context): Router =>
  Router().post('/quiz', limitByCaller(limits.quiz), jsonBody, createQuiz);
