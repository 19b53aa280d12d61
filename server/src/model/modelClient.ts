import { z } from 'zod';
import { HttpError } from '../http/httpError';

export interface ModelMessage {
  role: 'user' | 'assistant';
  text: string;
  jpegBase64?: string;
}

export interface ModelRequest {
  systemPrompt: string;
  messages: ModelMessage[];
  jsonSchema?: { name: string; schema: object };
}

export interface ModelClient {
  /** Returns the model's complete reply, or rejects with `model_failed`. */
  generateText(request: ModelRequest): Promise<string>;
}

interface JsonTask<Reply> {
  name: string;
  instructions: string;
  replySchema: z.ZodType<Reply>;
}

/** Asks for a JSON object, and rejects with `model_failed` unless the reply fits the schema. */
export async function generateJson<Reply>(
  modelClient: ModelClient,
  { name, instructions, replySchema }: JsonTask<Reply>,
  message: ModelMessage,
): Promise<Reply> {
  const schema = z.toJSONSchema(replySchema);
  const text = await modelClient.generateText({
    // llama.cpp enforces the schema without showing it to the model, so the prompt repeats it.
    systemPrompt: `${instructions}\nReply with one JSON object that fits this schema:\n${JSON.stringify(schema)}`,
    messages: [message],
    jsonSchema: { name, schema },
  });

  // Some models wrap the object in a code fence despite the schema.
  const json = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  try {
    return replySchema.parse(JSON.parse(json));
  } catch (cause) {
    throw new HttpError('model_failed', `The model's reply does not fit schema ${name}`, { cause });
  }
}
