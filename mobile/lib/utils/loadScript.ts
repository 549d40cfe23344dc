import { publicFile } from './publicFile';

const loadsByName = new Map<string, Promise<unknown>>();

/** Loads a public file as a script, once. A failed load can be repeated. Browsers only. */
export function loadScript(name: string, type: 'module' | 'text/javascript'): Promise<unknown> {
  const load =
    loadsByName.get(name) ??
    new Promise((resolve, reject) => {
      const script = Object.assign(document.createElement('script'), {
        type,
        src: publicFile(name),
      });
      script.onload = resolve;
      script.onerror = (error) => {
        loadsByName.delete(name);
        reject(error);
      };
      document.head.append(script);
    });
  loadsByName.set(name, load);
  return load;
}
