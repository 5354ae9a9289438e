module.exports = async () => void globalThis.shopHost.kill();
