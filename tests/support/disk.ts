/**
 * The phone's storage in memory: MMKV, and expo-file-system's File and Directory. As on a
 * phone, a write needs its folder, a copy will not overwrite, and a move changes the uri.
 */
const freshDisk = () => ({
	values: new Map(),
	files: new Map(),
	folders: new Set(["file:///documents", "file:///cache"]),
	/** Counts the changes. Change number `failAt` throws, and with `staysFull` so do the rest. */
	changes: 0,
	failAt: Number.POSITIVE_INFINITY,
	staysFull: false,
});

// On the global, so that it outlives a restart of the app's modules.
globalThis.phoneDisk ??= freshDisk();
export const disk = globalThis.phoneDisk;
export const wipeDisk = () => Object.assign(disk, freshDisk());

function change() {
	const number = disk.changes++;
	if (number === disk.failAt || (disk.staysFull && number > disk.failAt))
		throw new Error("No space left on device");
}

export const mmkv = {
	createMMKV: () => ({
		getString: (key) => disk.values.get(key),
		set(key, text) {
			change();
			disk.values.set(key, text);
		},
	}),
};

class Entry {
	constructor(...parts) {
		this.uri = parts.map((part) => part.uri ?? part).join("/");
		if (!this.uri.startsWith("file:///"))
			throw new Error("URI is not absolute");
	}
	get name() {
		return this.uri.split("/").pop();
	}
	get parent() {
		return this.uri.slice(0, this.uri.lastIndexOf("/"));
	}
}

class File extends Entry {
	get exists() {
		return disk.files.has(this.uri);
	}
	put(bytes, overwrite) {
		change();
		if (!disk.folders.has(this.parent)) throw new Error("No such folder");
		if (this.exists && !overwrite)
			throw new Error("Destination already exists");
		disk.files.set(this.uri, bytes);
	}
	get size() {
		return disk.files.get(this.uri)?.length ?? 0;
	}
	write(bytes, { append } = {}) {
		this.put(
			Buffer.concat(append ? [disk.files.get(this.uri), bytes] : [bytes]),
			true,
		);
	}
	async bytes() {
		if (!this.exists) throw new Error("No such file");
		return new Uint8Array(disk.files.get(this.uri));
	}
	async base64() {
		return Buffer.from(await this.bytes()).toString("base64");
	}
	async copy(target, { overwrite } = {}) {
		target.put(Buffer.from(await this.bytes()), overwrite);
	}
	async move(target, options) {
		await this.copy(target, options);
		disk.files.delete(this.uri);
		this.uri = target.uri;
	}
	delete() {
		change();
		if (!disk.files.delete(this.uri)) throw new Error("No such file");
	}
}

class Directory extends Entry {
	get exists() {
		return disk.folders.has(this.uri);
	}
	create() {
		if (this.exists) return;
		change();
		disk.folders.add(this.uri);
	}
	list() {
		return [...disk.files.keys()]
			.map((uri) => new File(uri))
			.filter((file) => file.parent === this.uri);
	}
	delete() {
		change();
		for (const file of this.list()) disk.files.delete(file.uri);
		disk.folders.delete(this.uri);
	}
}

export const fileSystem = {
	File,
	Directory,
	Paths: {
		availableDiskSpace: 1e9,
		document: new Directory("file:///documents"),
		cache: new Directory("file:///cache"),
	},
};

/** A file that a library left in a folder of its own. */
export function leaveFile(folder, bytes, extension = "jpg") {
	const uri = `file:///${folder}/${require("node:crypto").randomUUID()}.${extension}`;
	disk.folders.add(`file:///${folder}`);
	disk.files.set(uri, Buffer.from(bytes));
	return uri;
}

export const filesIn = (folder) =>
	[...disk.files.keys()].filter((uri) => uri.startsWith(`file:///${folder}`));
