#!/usr/bin/env node
import { runCommand } from './command';

void runCommand();
